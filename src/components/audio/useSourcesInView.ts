import { create } from 'zustand';

/** The ids of the rows on screen. The list keeps about three times as many mounted. */
export const useSourcesInView = create<{ ids: string[] }>(() => ({ ids: [] }));
