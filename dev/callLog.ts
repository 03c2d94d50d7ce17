export interface FakeCall {
  name: string;
  parameters: Record<string, unknown>;
}

declare global {
  var fakeCalls: FakeCall[] | undefined;
}

/** Records a call to a fake on `globalThis`, where Playwright reads it. */
export function recordFakeCall(name: string, parameters: Record<string, unknown> = {}): void {
  (globalThis.fakeCalls ??= []).push({ name, parameters });
}
