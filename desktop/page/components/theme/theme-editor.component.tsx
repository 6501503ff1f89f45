import { capitalize, isEqual, pickBy } from 'es-toolkit';
import { Backdrop } from '@/desktop/page/components/theme/backdrop.component';
import { ChoiceGroup } from '@/desktop/page/components/theme/choice-group.component';
import { ColourField } from '@/desktop/page/components/theme/colour-field.component';
import { PhonePreview } from '@/desktop/page/components/theme/phone-preview.component';
import { Button } from '@/desktop/page/components/ui/button';
import { Card } from '@/desktop/page/components/ui/card';
import { Notice } from '@/desktop/page/components/ui/notice';
import { useAction } from '@/desktop/page/hooks/useAction';
import type { Atmosphere, Theme } from '@/protocol/model.type';
import { THEME_PRESETS } from '@/protocol/theme-presets';
import { ATMOSPHERES, GLASS_STYLES } from '@/protocol/vocabulary';

/** An atmosphere brings its preset, except where the player has chosen something else. */
function inAtmosphere(theme: Theme, atmosphere: Atmosphere): Theme {
  const preset = THEME_PRESETS[theme.atmosphere];
  const ownChoices = pickBy(theme, (value, key) => value !== preset[key]);
  return { ...THEME_PRESETS[atmosphere], ...ownChoices };
}

export function ThemeEditor({ theme, name }: { theme: Theme; name: string }) {
  const { run, refusal } = useAction('theme');
  const preset = THEME_PRESETS[theme.atmosphere];

  return (
    <Card title="Appearance" summary="Your phones follow it live">
      <div className="grid grid-cols-1 gap-5 p-row sm:grid-cols-[minmax(0,1fr)_auto] lg:gap-x-10 lg:p-7">
        <div className="space-y-5">
          <ChoiceGroup
            legend="Atmosphere"
            options={ATMOSPHERES}
            chosen={theme.atmosphere}
            onChoose={atmosphere => run(inAtmosphere(theme, atmosphere))}
            className="grid grid-cols-3 gap-3 lg:grid-cols-6"
          >
            {atmosphere => (
              <>
                <Backdrop
                  theme={inAtmosphere(theme, atmosphere)}
                  className="mb-1.5 h-20 rounded-2xl outline-[3px] outline-offset-2 outline-accent-ink peer-checked:outline lg:h-28"
                />
                <span className="peer-checked:font-semibold peer-checked:text-ink">
                  {capitalize(atmosphere)}
                </span>
              </>
            )}
          </ChoiceGroup>
          <ChoiceGroup
            legend="Glass style"
            options={GLASS_STYLES}
            chosen={theme.glassStyle}
            onChoose={glassStyle => run({ glassStyle })}
            className="grid grid-cols-4 rounded-card bg-well p-1"
          >
            {glassStyle => (
              <span className="block rounded-2xl py-3 font-semibold peer-checked:bg-accent peer-checked:text-on-accent">
                {capitalize(glassStyle)}
              </span>
            )}
          </ChoiceGroup>
        </div>
        <div className="lg:row-span-2">
          <PhonePreview theme={theme} name={name} />
        </div>
        <div className="grid content-start gap-3 sm:col-span-2 sm:grid-cols-3 lg:col-span-1">
          <ColourField label="Accent" theme={theme} colour="accent" />
          <ColourField
            label="Gradient from"
            theme={theme}
            colour="gradientFrom"
          />
          <ColourField label="Gradient to" theme={theme} colour="gradientTo" />
          {!isEqual(theme, preset) && (
            <Button
              variant="soft"
              size="compact"
              className="col-span-full justify-self-start"
              onClick={() => run(preset)}
            >
              Reset to {capitalize(theme.atmosphere)}
            </Button>
          )}
        </div>
      </div>
      <Notice>{refusal?.message}</Notice>
    </Card>
  );
}
