export type Fault =
  /** Waits before it sends the correct response. */
  | { type: 'delay'; delayMs: number }
  /** Waits `latencyMs`, then sends the correct response. Concurrent responses share `bytesPerSecond`. */
  | { type: 'throttle'; bytesPerSecond: number; latencyMs: number }
  /** Answers 503. */
  | { type: 'unavailable' }
  /** Answers 404. */
  | { type: 'notFound' }
  /** Sends the correct headers and half of the body, then closes the connection. */
  | { type: 'truncatedBody' }
  /** Sends the correct headers and half of the body, then nothing until the faults are cleared. */
  | { type: 'stall' }
  /** Answers a Range request with 200 and the whole file. */
  | { type: 'ignoredRange' }
  /** Inverts the middle byte of the body. */
  | { type: 'changedByte' }
  /** Answers 200 with an HTML page, as a captive portal does. */
  | { type: 'htmlPage' };

export interface FaultScope {
  /** Matched against the URL path; a string matches as a substring. Defaults to every path. */
  pathPattern?: RegExp | string;
  /** The number of matching requests that get the fault. Defaults to all of them. */
  count?: number;
}

interface FaultRule {
  fault: Fault;
  pathPattern: RegExp | string;
  remainingCount: number;
}

/** The active faults. A request gets the earliest one that matches it, so counted faults form a sequence. */
export class FaultRules {
  private rules: FaultRule[] = [];
  private clearListeners: (() => void)[] = [];

  setFault(fault: Fault, { pathPattern = '', count = Infinity }: FaultScope = {}): void {
    this.rules.push({ fault, pathPattern, remainingCount: count });
  }

  clearFaults(): void {
    this.rules = [];
    this.clearListeners.splice(0).forEach((listener) => listener());
  }

  /** Returns the fault for one request to `urlPath`, and counts the request against it. */
  takeFault(urlPath: string): Fault | undefined {
    const rule = this.rules.find((rule) => rule.remainingCount > 0 && matchesPath(rule.pathPattern, urlPath));
    if (rule) rule.remainingCount -= 1;
    return rule?.fault;
  }

  waitUntilCleared(): Promise<void> {
    return new Promise((resolve) => this.clearListeners.push(resolve));
  }
}

function matchesPath(pathPattern: RegExp | string, urlPath: string): boolean {
  return typeof pathPattern === 'string' ? urlPath.includes(pathPattern) : pathPattern.test(urlPath);
}
