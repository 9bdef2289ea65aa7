import type { Language } from '@hiking/domain/locale';
import type { PlantIdentification } from '@hiking/domain/plant';

export interface PlantIdentifier {
  /** False while the model is not installed. */
  isAvailable(): boolean;
  /**
   * Rejects with ApiError: `plantNotIdentified` without a confident match or after the timeout,
   * `unsupportedMediaType` when `image` cannot be decoded, or `plantModelUnavailable`.
   */
  identifyPlant(image: Uint8Array, language: Language): Promise<PlantIdentification>;
  close(): Promise<void>;
}
