// By name and from one file: Vite's dev server loses the package's `export *` of CommonJS.
export {
  AnimatePresence,
  Motion,
  createMotionAnimatedComponent,
} from '@legendapp/motion';
