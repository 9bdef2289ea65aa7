/** Receives the outputs of a stage, in order, as they become final. */
export type Emit<Output> = (output: Output) => void;

/** A step of the pipeline. It holds a bounded number of inputs until it can decide on them. */
export interface Stage<Input, Output> {
  push(input: Input, emit: Emit<Output>): void;
  /** Emits the outputs of all held inputs and resets the stage. */
  flush(emit: Emit<Output>): void;
  clone(): Stage<Input, Output>;
}

/** Transforms each input once its `radius` successors are known. */
export abstract class WindowStage<Input, Output> implements Stage<Input, Output> {
  protected inputs: Input[] = [];
  private nextIndex = 0;

  constructor(private readonly radius: number) {}

  abstract clone(): WindowStage<Input, Output>;

  protected abstract transformInput(neighbors: readonly Input[], index: number): Output;

  push(input: Input, emit: Emit<Output>): void {
    const { inputs, nextIndex, radius } = this;
    if (inputs.push(input) <= nextIndex + radius) return;
    emit(this.transformInput(inputs, nextIndex));
    this.advanceWindow();
  }

  flush(emit: Emit<Output>): void {
    while (this.nextIndex < this.inputs.length) {
      emit(this.transformInput(this.inputs, this.nextIndex));
      this.advanceWindow();
    }
    this.inputs = [];
    this.nextIndex = 0;
  }

  private advanceWindow(): void {
    if (this.nextIndex < this.radius) this.nextIndex++;
    else this.inputs.shift();
  }
}
