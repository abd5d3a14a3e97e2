import { createEmitter } from './emitter';

describe('createEmitter', () => {
  it('passes an emitted value to its listener', () => {
    const emitter = createEmitter<number>();
    const listener = jest.fn();
    emitter.subscribe(listener);

    emitter.emit(7);

    expect(listener).toHaveBeenCalledWith(7);
  });

  it('does not call a listener that has unsubscribed', () => {
    const emitter = createEmitter<number>();
    const listener = jest.fn();
    const unsubscribe = emitter.subscribe(listener);

    unsubscribe();
    emitter.emit(7);

    expect(listener).not.toHaveBeenCalled();
  });
});
