import type { LatLon } from '../geo';

/** Receives the outputs of a stage, in order, as they become final. */
export type Emit<Output> = (output: Output) => void;

/** A step of the pipeline. It holds a bounded number of inputs until it can decide on them. */
export interface Stage<Input, Output> {
  push(input: Input, emit: Emit<Output>): void;
  /** Emits the outputs of all held inputs and resets the stage. */
  flush(emit: Emit<Output>): void;
  clone(): Stage<Input, Output>;
}

/** An accepted track point on its way through the stages, which never modify it in place. */
export interface Fix extends LatLon {
  /** The index of the source point in the track. */
  index: number;
  /** 0 in a track without usable times. */
  t: number;
  altM: number | null;
  /** True when the altitudes around this fix oscillate. */
  hasAltitudeNoise: boolean;
  /** 0 when unknown. */
  accM: number;
  speedMps: number;
  /** The start of the vehicle-speed part that contains the step to this fix. */
  partStartedAt: number | null;
}

/** Transforms each input once its `radius` successors are known. */
export abstract class WindowStage<Input, Output> implements Stage<Input, Output> {
  protected inputs: Input[] = [];
  private nextIndex = 0;

  constructor(private readonly radius: number) {}

  abstract clone(): WindowStage<Input, Output>;

  protected abstract transformInput(neighbors: readonly Input[], index: number): Output;

  push(input: Input, emit: Emit<Output>): void {
    this.inputs.push(input);
    if (this.inputs.length - this.nextIndex > this.radius) emit(this.transformNextInput());
  }

  flush(emit: Emit<Output>): void {
    while (this.nextIndex < this.inputs.length) emit(this.transformNextInput());
    this.inputs = [];
    this.nextIndex = 0;
  }

  private transformNextInput(): Output {
    const output = this.transformInput(this.inputs, this.nextIndex);
    if (this.nextIndex < this.radius) this.nextIndex++;
    else this.inputs.shift();
    return output;
  }
}
