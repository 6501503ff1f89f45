import { throttle } from 'es-toolkit';
import { useMemo } from 'react';
import { Field } from '@/desktop/page/components/ui/field';
import { useDraft } from '@/desktop/page/hooks/useDraft';
import type { Theme } from '@/protocol/model.type';

/** Phones cross-fade to each colour, so a drag through the picker needs only a few. */
const DRAG_INTERVAL_MS = 200;

interface ColourFieldProps {
  label: string;
  theme: Theme;
  colour: 'accent' | 'gradientFrom' | 'gradientTo';
}

export function ColourField({ label, theme, colour }: ColourFieldProps) {
  const { field, send, submit, problem } = useDraft('theme', theme);
  const { value, error, onEdit } = field(colour);
  const sendSoon = useMemo(() => throttle(send, DRAG_INTERVAL_MS), [send]);
  const picked = /^#[\da-f]{6}$/i.test(value) ? value : theme[colour];

  return (
    <form onSubmit={submit}>
      <Field
        label={label}
        value={value}
        error={error ?? problem}
        onEdit={onEdit}
        onBlur={submit}
        leading={
          <span
            className="choice -ml-1.5 size-8 shrink-0 rounded-xl border border-line"
            style={{ background: picked }}
          >
            <input
              type="color"
              aria-label={`${label} picker`}
              value={picked.toLowerCase()}
              onChange={event =>
                sendSoon(onEdit(event.target.value.toUpperCase()))
              }
            />
          </span>
        }
      />
    </form>
  );
}
