import { useWindowDimensions, View, type ViewProps } from 'react-native';

const LEAST_WIDTH = 112;

/** For a row that wraps. With large text it takes a line of its own, rather than break words. */
export function TextColumn({ className = '', ...props }: ViewProps) {
  // A browser scales text through rem, and a phone through `fontScale`.
  const { fontScale } = useWindowDimensions();
  return (
    <View
      {...props}
      className={`shrink grow basis-[7rem] ${className}`}
      style={{ minWidth: LEAST_WIDTH * Math.min(fontScale, 2) }}
    />
  );
}
