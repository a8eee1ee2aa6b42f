import type { PickedPhoto } from './types';

export function photosOf(files: FileList | null | undefined): PickedPhoto[] {
  return Array.from(files ?? [], (file) => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    bytes: file.size,
  }));
}
