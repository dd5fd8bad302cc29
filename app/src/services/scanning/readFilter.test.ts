import * as fc from 'fast-check';
import { ManualClock } from '../../../test/queueFakes';
import { ReadFilter, RELEASE_TIMEOUT_MS, SERIAL_PRIORITY_MS } from './readFilter';
import { classifyCode } from './scannedCode';

const SERIAL = 'ORG-AAAA2222';
const OTHER_SERIAL = 'ORG-BBBB3333';
const UPC = '036000291452';
const OTHER_UPC = '012000291456';
const FRAME_INTERVAL_MS = 33;

function createFilter() {
  const clock = new ManualClock();
  const filter = new ReadFilter(clock);
  const acceptedCodes: string[] = [];
  const onAmbiguity = jest.fn();
  const startAccepting = () =>
    filter.startAccepting({ onAccept: ({ code }) => acceptedCodes.push(code), onAmbiguity });
  startAccepting();

  function readCode(code: string, delayMs = 0) {
    clock.advanceTime(delayMs);
    filter.handleRead(classifyCode(code, [UPC, OTHER_UPC].includes(code) ? 'upc_a' : 'qr'));
  }
  function showFrames(frameCount: number, ...codes: string[]) {
    for (let index = 0; index < frameCount; index++) {
      clock.advanceTime(FRAME_INTERVAL_MS);
      codes.forEach((code) => readCode(code));
    }
  }
  function visitForm(capturedCodes: string[] = []) {
    filter.stopAccepting();
    clock.advanceTime(60_000);
    startAccepting();
    filter.holdCodes(capturedCodes);
    const cameraStartupMs = 3000;
    clock.advanceTime(cameraStartupMs);
    filter.restartReleaseTimeouts();
  }
  return { clock, acceptedCodes, onAmbiguity, readCode, showFrames, visitForm };
}

it('accepts sixty reads of one serial once', () => {
  const { acceptedCodes, showFrames } = createFilter();
  showFrames(60, SERIAL);
  expect(acceptedCodes).toEqual([SERIAL]);
});

it('accepts a product code after waiting 400 ms for a serial', () => {
  const { clock, acceptedCodes, readCode } = createFilter();
  readCode(UPC);
  readCode(UPC, 399);
  expect(acceptedCodes).toEqual([]);
  clock.advanceTime(1);
  expect(acceptedCodes).toEqual([UPC]);
});

it('accepts the product code of the next container right after a serial', () => {
  const { acceptedCodes, showFrames } = createFilter();
  showFrames(5, SERIAL);
  showFrames(30, UPC);
  expect(acceptedCodes).toEqual([SERIAL, UPC]);
});

it('ignores a product code that stays in view after its serial has left', () => {
  const { acceptedCodes, showFrames } = createFilter();
  showFrames(5, SERIAL, UPC);
  showFrames(100, UPC);
  expect(acceptedCodes).toEqual([SERIAL]);
});

it('prefers a GTIN to a web address on the same label', () => {
  const { acceptedCodes, showFrames } = createFilter();
  showFrames(60, 'https://norvale.example/offers', UPC);
  expect(acceptedCodes).toEqual([UPC]);
});

describe('a UPC that may be misread', () => {
  it('is not accepted from a single read', () => {
    const { acceptedCodes, showFrames } = createFilter();
    showFrames(1, OTHER_UPC);
    showFrames(100);
    expect(acceptedCodes).toEqual([]);
  });

  it('is accepted when its second read comes after the 400 ms', () => {
    const { acceptedCodes, showFrames } = createFilter();
    showFrames(1, UPC);
    showFrames(18);
    showFrames(1, UPC);
    showFrames(4);
    expect(acceptedCodes).toEqual([UPC]);
  });

  it('loses to the number in the following frames', () => {
    const { acceptedCodes, showFrames } = createFilter();
    showFrames(2, OTHER_UPC);
    showFrames(12, UPC);
    expect(acceptedCodes).toEqual([UPC]);
  });

  it('is not accepted while another number is read as often', () => {
    const { acceptedCodes, showFrames } = createFilter();
    showFrames(100, OTHER_UPC, UPC);
    expect(acceptedCodes).toEqual([]);
  });

  it('is reported as ambiguous once', () => {
    const { onAmbiguity, showFrames } = createFilter();
    showFrames(100, OTHER_UPC, UPC);
    expect(onAmbiguity).toHaveBeenCalledTimes(1);
  });

  it('is accepted once the other number has left the view', () => {
    const { acceptedCodes, showFrames } = createFilter();
    showFrames(100, OTHER_UPC, UPC);
    showFrames(40, UPC);
    expect(acceptedCodes).toEqual([UPC]);
  });
});

describe('after a form', () => {
  it('ignores a misread of the code that opened it', () => {
    const { acceptedCodes, showFrames, visitForm } = createFilter();
    showFrames(20, UPC);
    visitForm();
    showFrames(2, OTHER_UPC);
    showFrames(100, UPC);
    expect(acceptedCodes).toEqual([UPC]);
  });

  it('ignores the code that opened it', () => {
    const { acceptedCodes, showFrames, visitForm } = createFilter();
    showFrames(20, UPC);
    visitForm();
    showFrames(100, UPC);
    expect(acceptedCodes).toEqual([UPC]);
  });

  it('ignores a code that was scanned into it', () => {
    const { acceptedCodes, showFrames, visitForm } = createFilter();
    visitForm([SERIAL]);
    showFrames(100, SERIAL);
    expect(acceptedCodes).toEqual([]);
  });

  it('accepts the same code once it has been out of view', () => {
    const { acceptedCodes, showFrames, visitForm } = createFilter();
    showFrames(20, UPC);
    visitForm();
    showFrames(70);
    showFrames(20, UPC);
    expect(acceptedCodes).toEqual([UPC, UPC]);
  });
});

it('accepts a serial immediately if, and only if, it was out of view', () => {
  const readArbitrary = fc.tuple(fc.constantFrom(SERIAL, OTHER_SERIAL, UPC), fc.nat(2500));
  const property = fc.property(fc.array(readArbitrary, { maxLength: 50, size: 'max' }), (reads) => {
    const { clock, acceptedCodes, readCode } = createFilter();
    const lastReadTimes = new Map();
    const expectedSerials = [];
    for (const [code, delayMs] of reads) {
      readCode(code, delayMs);
      const absenceMs = clock.getTime() - (lastReadTimes.get(code) ?? -Infinity);
      if (code !== UPC && absenceMs >= RELEASE_TIMEOUT_MS) expectedSerials.push(code);
      lastReadTimes.set(code, clock.getTime());
      expect(acceptedCodes.filter((accepted) => accepted !== UPC)).toEqual(expectedSerials);
    }
  });
  fc.assert(property, { seed: 1 });
});

it('never accepts a product code while a serial keeps being read', () => {
  const delayArbitrary = fc.nat(SERIAL_PRIORITY_MS - 1);
  const property = fc.property(
    fc.array(fc.tuple(delayArbitrary, delayArbitrary), { minLength: 1 }),
    (delays) => {
      const { clock, acceptedCodes, readCode } = createFilter();
      for (const [productDelayMs, serialDelayMs] of delays) {
        readCode(UPC, productDelayMs);
        readCode(SERIAL, serialDelayMs);
      }
      clock.advanceTime(RELEASE_TIMEOUT_MS);
      expect(acceptedCodes).toEqual([SERIAL]);
    },
  );
  fc.assert(property, { seed: 1 });
});
