import type { FileContent, PickerKind } from '../../fakes/createFakeFiles';

export async function openFileInput(kind: PickerKind): Promise<FileContent[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = kind === 'document' ? '' : 'image/*';
  input.multiple = kind === 'images';
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all(
    [...(input.files ?? [])].map(async (file) => ({
      name: file.name,
      uri: URL.createObjectURL(file),
      bytes: new Uint8Array(await file.arrayBuffer()),
    })),
  );
}
