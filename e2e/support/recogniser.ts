import type { BrowserContext, Page } from '@playwright/test';

declare global {
  interface Window {
    /** Undefined unless the app is listening. */
    activeRecogniser?: {
      emitResult: (transcript: string, isFinal: boolean) => void;
      endRun: (errorCode?: string) => void;
    };
  }
}

/** Replaces the browser's recogniser, so that the app's real speech adapter runs. */
export function installRecogniser(context: BrowserContext) {
  return context.addInitScript(`
    window.SpeechRecognition = window.webkitSpeechRecognition = class extends EventTarget {
      finalResults = [];

      emitEvent(type, properties) {
        this.dispatchEvent(Object.assign(new Event(type), properties));
      }
      emitResult(transcript, isFinal) {
        const result = Object.assign([{ transcript, confidence: 0.9 }], { isFinal });
        const resultIndex = this.finalResults.length;
        this.emitEvent('result', { resultIndex, results: [...this.finalResults, result] });
        if (isFinal) this.finalResults.push(result);
      }
      endRun(error) {
        window.activeRecogniser = undefined;
        if (error) this.emitEvent('error', { error, message: error });
        this.emitEvent('end');
      }
      start() {
        queueMicrotask(() => {
          window.activeRecogniser = this;
          this.emitEvent('start');
        });
      }
      stop() {
        queueMicrotask(() => this.endRun());
      }
      abort() {
        queueMicrotask(() => this.endRun('aborted'));
      }
    };
  `);
}

/** Delivers `phrase` as a browser does: a partial result for each word, then a final one. */
export async function speakPhrase(page: Page, phrase: string) {
  await page.waitForFunction('window.activeRecogniser');
  await page.evaluate(async (words) => {
    for (let wordCount = 1; wordCount <= words.length; wordCount += 1) {
      window.activeRecogniser!.emitResult(words.slice(0, wordCount).join(' '), false);
      await new Promise((resolve) => setTimeout(resolve));
    }
    window.activeRecogniser!.emitResult(words.join(' '), true);
  }, phrase.split(' '));
}

export async function endRecognitionRun(page: Page, errorCode?: string) {
  await page.waitForFunction('window.activeRecogniser');
  await page.evaluate((error) => window.activeRecogniser!.endRun(error), errorCode);
}
