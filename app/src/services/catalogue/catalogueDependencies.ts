import type { InferenceRuntime } from '@akin/engine';
import type { Identification } from '@akin/protocol';

import type { CatalogueApi } from '../../api/catalogueApi';
import type { SavedCheck } from '../../repositories/catalogueCheck';
import type { Repository } from '../../repositories/recordStore';
import type { SessionService } from '../account/sessionService';
import type { FileStore } from '../capabilities/fileStore';
import type { CoreServices } from '../createCoreServices';

export interface CatalogueDependencies extends CoreServices {
  readonly api: CatalogueApi;
  readonly checks: Repository<SavedCheck>;
  readonly fileStore: FileStore;
  readonly identifications: Repository<Identification>;
  readonly runtime: InferenceRuntime;
  readonly sessionService: SessionService;
}
