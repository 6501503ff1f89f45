import type { ObsConnection } from '@/desktop/obs/connection.service';
import { profileSection, type ObsProfile } from '@/desktop/obs/profile.service';

const DETOUR_PROFILE = 'ClipPerch set-up';

/** Earlier versions safely remove only the active profile; from this one, that raises a dialog. */
const REMOVES_INACTIVE_FROM = 31;

const removeDetour = (obs: ObsConnection) =>
  obs.until(
    'ProfileListChanged',
    ({ profiles }) => !profiles.includes(DETOUR_PROFILE),
    () => obs.call('RemoveProfile', { profileName: DETOUR_PROFILE }),
  );

/** Returns to the player's profile, also where a crash left OBS on the way. */
export async function endDetour(obs: ObsConnection) {
  const { currentProfileName, profiles } = await obs.call('GetProfileList');
  if (currentProfileName !== DETOUR_PROFILE) {
    return;
  }
  const noted = await profileSection(obs, 'ClipPerch').read('ReturnTo');
  const others = profiles.filter(name => name !== DETOUR_PROFILE);
  const profileName = others.includes(noted) ? noted : others[0];
  if (!profileName) {
    return;
  }
  const goBack = () => obs.call('SetCurrentProfile', { profileName });
  const { obsVersion } = await obs.call('GetVersion');
  await (parseInt(obsVersion, 10) >= REMOVES_INACTIVE_FROM
    ? goBack().then(() => removeDetour(obs))
    : removeDetour(obs).then(goBack));
}

/** OBS builds a newly enabled replay buffer only on loading the profile: leave it and return. */
export async function reloadProfile(
  obs: ObsConnection,
  { name, allNames }: ObsProfile,
) {
  const leave = allNames.includes(DETOUR_PROFILE)
    ? 'SetCurrentProfile'
    : 'CreateProfile';
  const audio = profileSection(obs, 'Audio');
  const sound = {
    SampleRate: await audio.read('SampleRate'),
    ChannelSetup: await audio.read('ChannelSetup'),
  };
  await obs.until(
    'CurrentProfileChanged',
    event => event.profileName === DETOUR_PROFILE,
    () => obs.call(leave, { profileName: DETOUR_PROFILE }),
  );
  await profileSection(obs, 'ClipPerch').write({ ReturnTo: name });
  // Between profiles that differ in these, OBS asks to be restarted.
  await audio.write(sound);
  await endDetour(obs);
}
