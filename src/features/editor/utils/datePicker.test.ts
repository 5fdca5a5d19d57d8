import {
  createPickerState,
  getAdjacentPage,
  getPickedDate,
  listPageDates,
  selectCell,
  selectPrecision,
} from './datePicker';

const TODAY = '2026-06-14';

function createState(date, unit) {
  return { ...createPickerState(date, TODAY), unit };
}

describe('date picker state', () => {
  it.each([
    ['1978', 'year'],
    ['2019-03', 'month'],
    ['1882-02-14', 'day'],
  ])('opens %s at %s precision', (date, expectedPrecision) => {
    const state = createPickerState(date, TODAY);

    expect(state.precision).toBe(expectedPrecision);
    expect(listPageDates(state, TODAY)).toContain(date);
  });

  it.each([
    ['1900-02', 28],
    ['2000-02', 29],
    ['1969-12', 31],
  ])('lists the days of %s', (month, expectedDayCount) => {
    expect(listPageDates(createState(month, 'day'), TODAY)).toHaveLength(expectedDayCount);
  });

  it('truncates the date to a coarser precision', () => {
    expect(getPickedDate(selectPrecision(createState('2019-03-05', 'day'), 'month'))).toBe(
      '2019-03',
    );
  });

  it('restores the day after switching to year precision and back', () => {
    const state = selectPrecision(selectPrecision(createState('2019-03-05', 'day'), 'year'), 'day');

    expect(getPickedDate(state)).toBe('2019-03-05');
  });

  it('keeps the day and month when the year changes', () => {
    expect(getPickedDate(selectCell(createState('2019-03-05', 'year'), '1962'))).toBe('1962-03-05');
  });

  it('drops 29 February when the year changes to a common year', () => {
    expect(getPickedDate(selectCell(createState('2020-02-29', 'year'), '2021'))).toBe('2021-02');
  });

  it.each(['day', 'month', 'year', 'decade'])('has no %s page after today', (unit) => {
    expect(getAdjacentPage(createState(TODAY, unit), 1, TODAY)).toBeNull();
  });

  it('continues the decades on the previous page without a gap', () => {
    const state = createState(TODAY, 'decade');

    expect(listPageDates(state, TODAY)[0]).toBe('1880');
    expect(listPageDates(getAdjacentPage(state, -1, TODAY), TODAY).at(-1)).toBe('1870');
  });
});
