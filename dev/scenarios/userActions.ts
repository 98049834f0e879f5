const WAIT_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 20;

export async function waitForTestId(testId: string): Promise<HTMLElement> {
  const deadline = performance.now() + WAIT_TIMEOUT_MS;
  while (performance.now() < deadline) {
    await new Promise(resolve => window.setTimeout(resolve, POLL_INTERVAL_MS));
    const elements = document.querySelectorAll<HTMLElement>(
      `[data-testid="${testId}"]`,
    );
    const visibleElement = [...elements].findLast(element =>
      element.checkVisibility(),
    );
    if (visibleElement) {
      return visibleElement;
    }
  }
  throw new Error(
    `No visible element has testID "${testId}" after ${WAIT_TIMEOUT_MS} ms.`,
  );
}

export async function pressTestIds(...testIds: string[]): Promise<void> {
  for (const testId of testIds) {
    (await waitForTestId(testId)).click();
  }
}

export async function typeText(testId: string, text: string): Promise<void> {
  (await waitForTestId(testId)).focus();
  document.execCommand('selectAll');
  document.execCommand('insertText', false, text);
}

export async function scrollToTestId(testId: string): Promise<void> {
  (await waitForTestId(testId)).scrollIntoView({ block: 'nearest' });
}
