import type { UseFileDrop } from './types';

export const useFileDrop: UseFileDrop = () => false;
