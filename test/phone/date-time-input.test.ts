import { act, createElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { expect, test, vi } from 'vitest';

import { RuntimeContext } from '@/hooks/use-runtime';
import { i18n } from '@/i18n/i18n';

import { describeContract } from '../support/phone/contract/describe-contract';
import type { TestPhone } from '../support/phone/contract/test-phone';
import { renderElement } from '../support/phone/render-element';

/** Selects 20:15 in an input that shows `instant`, and resolves to the instant that it reports. */
async function selectEveningTime(device: TestPhone, instant: string, timeZone: string) {
  const onChange = vi.fn();
  const props = { label: 'Start', value: Date.parse(instant), timeZone, onChange };
  const input = createElement(
    RuntimeContext,
    { value: { device } },
    createElement(device.DateTimeInput, props),
  );
  const root = await renderElement(createElement(I18nextProvider, { i18n }, input));
  act(() => device.selectTime(root, 20, 15));
  return new Date(onChange.mock.lastCall[0]).toISOString();
}

describeContract('DateTimeInput', (startPhone) => {
  test('reads the selected time, and keeps the day, in the given zone', async () => {
    const instant = await selectEveningTime(startPhone(), '2030-06-14T22:00:00Z', 'Asia/Kolkata');
    expect(instant).toBe('2030-06-15T14:45:00.000Z');
  });

  test('reports whole minutes', async () => {
    const instant = await selectEveningTime(startPhone(), '2030-06-15T10:00:42.500Z', 'UTC');
    expect(instant).toBe('2030-06-15T20:15:00.000Z');
  });
});
