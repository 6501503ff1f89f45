import 'react-native';

declare module 'react-native' {
  /** Props that views have at run time but not yet in the published types. */
  interface ViewProps {
    onKeyDown?(event: NativeSyntheticEvent<{ key: string }>): void;
  }
}
