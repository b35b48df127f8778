import { BACKENDS } from '../../dev/backend/addresses';
import { ensurePreview } from '../../dev/preview/startPreview';

export default async function setUpPreview(): Promise<() => Promise<void>> {
  const preview = await ensurePreview(BACKENDS.test);
  return preview.stop;
}
