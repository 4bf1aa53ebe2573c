import type { Services } from '../device/services';
import { settingsChanged } from '../state/settingsSlice';
import { createStore, type AppStore } from '../state/store';
import { openRepository } from '../storage/openRepository';
import { deleteOrphanFiles } from './storage/orphanFiles';
import { deleteTemporaryFiles } from './storage/temporaryFiles';

/** Opens the library and removes leftover files. When it cannot be opened, nothing is removed. */
export async function startApp(services: Services): Promise<AppStore> {
  const driver = await services.openDatabase();
  try {
    const repository = await openRepository(driver);
    const dependencies = { ...services, repository };
    const store = createStore(dependencies);
    store.dispatch(settingsChanged(await repository.read(stores => stores.settings.get())));

    const orphanPaths = await repository.read(stores => stores.orphanFiles.list());
    await deleteOrphanFiles(dependencies, orphanPaths);
    await deleteTemporaryFiles(services);
    return store;
  } catch (error) {
    await driver.close();
    throw error;
  }
}
