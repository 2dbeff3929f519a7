import { SEED_BEANS } from './beans/seedBeanCatalog';
import type { SeedContext } from './seedContext';

export async function seedBeans({
  now,
  writeDocuments,
}: SeedContext): Promise<void> {
  await writeDocuments(
    'beans',
    SEED_BEANS.map(bean => ({ ...bean, updatedAt: now })),
  );
}
