import { formatThreadPhrase } from './theme-phrase';

describe('formatThreadPhrase', () => {
  it.each([
    ['Pottery', 'pottery'],
    ['Half marathon', 'the half marathon'],
    ['Half Marathon', 'the half marathon'],
    ['New job', 'the new job'],
    ['The allotment', 'the allotment'],
    ['My knee', 'your knee'],
    ['Health', 'your health'],
    ['Learning Spanish', 'learning Spanish'],
    ['Mum', 'Mum'],
    ['Dad’s health', 'Dad’s health'],
    ['Remembering Dad', 'Dad'],
    ['Priya', 'Priya'],
    ['Biscuit', 'Biscuit'],
    ['IVF', 'IVF'],
    ['Things I want to say', 'your Things I want to say thread'],
    ['2027 🎯', 'your 2027 🎯 thread'],
  ])('formats %j as %j', (name, expectedPhrase) => {
    expect(formatThreadPhrase(name, ['Fed Biscuit before my pottery class.'])).toBe(expectedPhrase);
  });
});
