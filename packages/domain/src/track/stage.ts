import type { LatLon } from '../geo';

/** A step of the pipeline. It holds a bounded number of inputs until it can decide on them. */
export interface Stage<Input, Output> {
  /** Returns the outputs that `input` made final, in order. */
  push(input: Input): Output[];
  /** Returns the outputs of all held inputs and resets the stage. */
  flush(): Output[];
  clone(): Stage<Input, Output>;
}

/** An accepted track point on its way through the stages, which never modify it in place. */
export interface Fix extends LatLon {
  /** The index of the source point in the track. */
  index: number;
  /** 0 in a track without usable times. */
  t: number;
  altM: number | null;
  /** 0 when unknown. */
  accM: number;
  speedMps: number;
  /** The start of the vehicle-speed part that contains the step to this fix. */
  partStartedAt: number | null;
}

/** Transforms each input once its `radius` successors are known. */
export class WindowStage<Input, Output> implements Stage<Input, Output> {
  private inputs: Input[] = [];
  private nextIndex = 0;

  constructor(
    private readonly radius: number,
    private readonly transform: (neighbors: readonly Input[], index: number) => Output,
  ) {}

  push(input: Input): Output[] {
    this.inputs.push(input);
    return this.inputs.length - this.nextIndex > this.radius ? [this.transformNext()] : [];
  }

  flush(): Output[] {
    const outputs: Output[] = [];
    while (this.nextIndex < this.inputs.length) outputs.push(this.transformNext());
    this.inputs = [];
    this.nextIndex = 0;
    return outputs;
  }

  clone(): WindowStage<Input, Output> {
    const copy = new WindowStage(this.radius, this.transform);
    return Object.assign(copy, this, { inputs: [...this.inputs] });
  }

  private transformNext(): Output {
    const output = this.transform(this.inputs, this.nextIndex);
    if (this.nextIndex < this.radius) this.nextIndex++;
    else this.inputs.shift();
    return output;
  }
}
