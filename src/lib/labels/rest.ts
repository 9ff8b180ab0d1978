import type { ShownLabel } from './arrange';

const REST_MS = 1_500;

/** While the eye travels, a label that has gone stays away a moment, so that it can't blink. */
export class Rest {
  private readonly untilMs = new Map<string, number>();

  get anyResting(): boolean {
    return this.untilMs.size > 0;
  }

  isResting(id: string): boolean {
    return this.untilMs.has(id);
  }

  /** Main summits are exempt: they return as soon as they can be seen. */
  noteLeavers(before: ShownLabel[], after: ShownLabel[], nowMs: number): void {
    for (const { subject } of before) {
      const stays = after.some(label => label.subject.id === subject.id);
      if (
        !stays &&
        subject.role !== 'major' &&
        typeof subject.title !== 'string'
      ) {
        this.untilMs.set(subject.id, nowMs + REST_MS);
      }
    }
  }

  /** True when the last rest has just ended. */
  advance(nowMs: number): boolean {
    const { anyResting } = this;
    for (const [id, untilMs] of this.untilMs) {
      if (untilMs <= nowMs) {
        this.untilMs.delete(id);
      }
    }
    return anyResting && !this.anyResting;
  }

  end(): void {
    this.untilMs.clear();
  }
}
