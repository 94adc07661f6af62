import type {Observable, Unsubscribe} from 'services/types';
import {FakeEvent} from './FakeEvent';

export class FakeObservable<Value> implements Observable<Value> {
  private readonly changeEvent = new FakeEvent<Value>();

  constructor(private value: Value) {}

  subscribe(listener: (value: Value) => void): Unsubscribe {
    listener(this.value);
    return this.changeEvent.subscribe(listener);
  }

  set(value: Value): void {
    this.value = value;
    this.changeEvent.emit(value);
  }
}
