import { loadArchiveScenario } from '@dev/sampleData/loadArchiveScenario';
import { createTestServices } from '@test/createTestServices';
import { getSampleUri } from '@test/getSampleUri';

import { countMemories } from './countMemories';
import { listReferencedImages } from './listReferencedImages';

it('lists every image of an archive that spans several pages', async () => {
  const services = await createTestServices();
  await loadArchiveScenario(services, '1000', getSampleUri);

  const ids = new Set((await listReferencedImages(services)).map(({ id }) => id));

  expect(ids.size).toBe((await countMemories(services, {})).imageCount);
});
