import type { ObsConnection } from '@/desktop/obs/connection.service';
import { profileSection } from '@/desktop/obs/profile.service';

const DETOUR_PROFILE = 'ClipPerch set-up';

/** Returns to the player's profile, also where a crash left OBS on the way. */
export async function endDetour(obs: ObsConnection) {
  const { currentProfileName, profiles } = await obs.call('GetProfileList');
  if (currentProfileName === DETOUR_PROFILE) {
    const profileName = await profileSection(obs, 'ClipPerch').read('ReturnTo');
    await obs.call('SetCurrentProfile', { profileName });
  }
  if (profiles.includes(DETOUR_PROFILE)) {
    await obs.until(
      'ProfileListChanged',
      event => !event.profiles.includes(DETOUR_PROFILE),
      () => obs.call('RemoveProfile', { profileName: DETOUR_PROFILE }),
    );
  }
}

/** OBS builds a newly enabled replay buffer only on loading the profile: leave it and return. */
export async function reloadProfile(obs: ObsConnection, profileName: string) {
  const audio = profileSection(obs, 'Audio');
  const sound = {
    SampleRate: await audio.read('SampleRate'),
    ChannelSetup: await audio.read('ChannelSetup'),
  };
  await obs.until(
    'CurrentProfileChanged',
    event => event.profileName === DETOUR_PROFILE,
    () => obs.call('CreateProfile', { profileName: DETOUR_PROFILE }),
  );
  await profileSection(obs, 'ClipPerch').write({ ReturnTo: profileName });
  // Between profiles that differ in these, OBS asks to be restarted.
  await audio.write(sound);
  await endDetour(obs);
}
