/** Screens are see-through, so one sliding over another would show both. */
export const STACK_OPTIONS = {
  headerShown: false,
  animation: 'fade',
  animationDuration: 150,
} as const;
