import { create } from 'zustand';

/** `status` is `loading`, `undetermined`, `granted` or `denied`. */
export const usePushPermissionStore = create(() => ({ status: 'loading' }));
