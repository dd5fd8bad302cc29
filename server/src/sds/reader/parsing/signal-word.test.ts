import { describe, expect, it } from 'vitest';
import { joinLines, parseParts } from '../test/sample-facts';

describe('signal word', () => {
  it.each([
    [['Signal word (GHS-US)   : Danger'], 'Danger'],
    [['Signal Word', 'WARNING!'], 'Warning'],
    [['Emergency overview: Clear liquid. Danger! Corrosive.'], 'Danger'],
    [['WARNING: CAUSES EYE IRRITATION.'], 'Warning'],
    [['Signal word: None', 'WARNING: Keep away from children.'], null],
    [['Danger of cumulative effects.'], null],
  ])('reads %j as %s', (lines, expected) => {
    expect(parseParts({ hazards: joinLines(lines) }).signalWord).toBe(expected);
  });
});
