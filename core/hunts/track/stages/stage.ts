/** One step of the track pipeline. It buffers the inputs whose output can still change. */
export interface Stage<Input, Output> {
  /** Consumes `inputs` and returns the outputs that are now final. */
  commit(inputs: readonly Input[]): Output[];
  /** Returns all remaining outputs as if the track ended with `inputs`, and consumes nothing. */
  preview(inputs: readonly Input[]): Output[];
}

export interface StageResult<State, Output> {
  state: State;
  outputs: readonly Output[];
}

/** Both functions are pure, which is what lets `preview` leave the stage unchanged. */
interface StageDefinition<State, Input, Output> {
  initialState: State;
  processInput(state: State, input: Input): StageResult<State, Output>;
  /** Returns the outputs that are buffered in `state`. */
  flushState?(state: State): readonly Output[];
}

export function createStage<State, Input, Output>({
  initialState,
  processInput,
  flushState = () => [],
}: StageDefinition<State, Input, Output>): Stage<Input, Output> {
  let committedState = initialState;

  function processInputs(inputs: readonly Input[]): { state: State; outputs: Output[] } {
    let state = committedState;
    const outputs: Output[] = [];
    for (const input of inputs) {
      const result = processInput(state, input);
      state = result.state;
      outputs.push(...result.outputs);
    }
    return { state, outputs };
  }

  return {
    commit(inputs) {
      const { state, outputs } = processInputs(inputs);
      committedState = state;
      return outputs;
    },
    preview(inputs) {
      const { state, outputs } = processInputs(inputs);
      return [...outputs, ...flushState(state)];
    },
  };
}

export function chainStages<Input, Intermediate, Output>(
  first: Stage<Input, Intermediate>,
  second: Stage<Intermediate, Output>,
): Stage<Input, Output> {
  return {
    commit: (inputs) => second.commit(first.commit(inputs)),
    preview: (inputs) => second.preview(first.preview(inputs)),
  };
}
