import { createCatalogueApi } from '../../api/catalogueApi';
import { checkDefinition } from '../../repositories/catalogueCheck';
import { identificationDefinition } from '../../repositories/identification';
import type { Track } from '../../repositories/track';
import type { AccountServices } from '../account/createAccountServices';
import type { Capabilities } from '../capabilities';
import type { CoreServices } from '../createCoreServices';
import type { CatalogueDependencies } from './catalogueDependencies';
import { createCheckRunner, type CheckRunner } from './checkRunner';
import { createCheckService, type CheckService } from './checkService';
import { identifyTrack } from './identifyTrack';
import { createPreviewService, type PreviewService } from './previewService';

interface CatalogueServices extends Pick<
  CatalogueDependencies,
  'checks' | 'identifications'
> {
  readonly checkRunner: CheckRunner;
  readonly checkService: CheckService;
  readonly previewService: PreviewService;
  identifyTrack(track: Track): Promise<void>;
}

export function createCatalogueServices(
  { apiBaseUrl, fileStore, fileTransfer, inferenceRuntime }: Capabilities,
  core: CoreServices,
  { httpClient, sessionService }: AccountServices,
): CatalogueServices {
  const checks = core.recordStore.openRepository(checkDefinition);
  const identifications = core.recordStore.openRepository(
    identificationDefinition,
  );
  core.storageCleaner.addTrackRepository(identifications);

  const dependencies: CatalogueDependencies = {
    ...core,
    api: createCatalogueApi(httpClient, fileTransfer, apiBaseUrl),
    checks,
    fileStore,
    identifications,
    runtime: inferenceRuntime,
    sessionService,
  };
  const checkRunner = createCheckRunner(dependencies);
  const previewService = createPreviewService(dependencies);

  return {
    checkRunner,
    checks,
    checkService: createCheckService(dependencies, checkRunner, previewService),
    identifications,
    previewService,
    identifyTrack: track => identifyTrack(dependencies, track),
  };
}
