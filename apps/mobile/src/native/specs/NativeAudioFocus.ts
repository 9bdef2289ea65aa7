import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

// The codegen spec of AudioFocusModule.kt and RCTAudioFocus.mm. The speech library reports neither
// a call nor unplugged headphones, and never holds the audio focus for longer than one utterance.

export interface Spec extends TurboModule {
  /** Resolves with false when the OS refuses. */
  requestFocus(): Promise<boolean>;
  abandonFocus(): void;
  readonly onFocusLost: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioFocus');
