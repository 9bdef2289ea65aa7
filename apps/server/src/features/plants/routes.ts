import {
  deletePlantEndpoint,
  identifyPlantEndpoint,
  listPlantChangesEndpoint,
  savePlantEndpoint,
  updatePlantEndpoint,
} from '@hiking/api/plants';
import type { FastifyInstance } from 'fastify';
import { registerEndpoint } from '../../http/register-endpoint';
import type { PlantCollectionService } from './collection-service';
import type { PlantScanService } from './scan-service';

export function registerPlantRoutes(
  app: FastifyInstance,
  scans: PlantScanService,
  collection: PlantCollectionService,
): void {
  app.addHook('onClose', () => scans.close());

  registerEndpoint(app, identifyPlantEndpoint, ({ userId, body }) =>
    scans.scanPhoto(userId, body.photoId),
  );

  registerEndpoint(app, savePlantEndpoint, ({ userId, params, body }) =>
    collection.savePlant({ ...params, userId }, body),
  );

  registerEndpoint(app, updatePlantEndpoint, ({ userId, params, body }) =>
    collection.updatePlant({ ...params, userId }, body),
  );

  registerEndpoint(app, deletePlantEndpoint, ({ userId, params }) =>
    collection.deletePlant({ ...params, userId }),
  );

  registerEndpoint(app, listPlantChangesEndpoint, ({ userId, query }) =>
    collection.listChanges(userId, query.cursor),
  );
}
