import type { ComponentProps } from 'react';
import { useWindowDimensions } from 'react-native';
import { RowPicture } from '@/src/components/ui/list-row';

/** The screen's width, in dp of normal text, under which a name would break in mid-word. */
const LEAST_WIDTH = 215;

/** A row's picture, which gives its room to the name when the phone's text is large. */
export function SoundPicture(props: ComponentProps<typeof RowPicture>) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= LEAST_WIDTH && <RowPicture {...props} />;
}
