import { expect, test } from 'vitest';
import { createNote, editNote, getFieldSource } from '.';

const speakCalls = (spokenGrid) => ({ type: 'setTranscript', transcript: 'words', spokenGrid });
const setField = (field, value) => ({ type: 'setField', field, value });
const unlockField = (field) => ({ type: 'unlockField', field });
const applyEdits = (...edits) => edits.reduce(editNote, createNote('L3'));

test('a new note has no preselected field', () => {
  expect(createNote('L3').grid).toEqual({});
});

test('a spoken call sets its field and is marked as spoken', () => {
  const note = applyEdits(speakCalls({ acidity: 'high' }));
  expect([note.grid.acidity, getFieldSource(note, 'acidity')]).toEqual(['high', 'spoken']);
});

test('a call that the recogniser retracts is cleared', () => {
  expect(applyEdits(speakCalls({ sweetness: 'sweet' }), speakCalls({})).grid).toEqual({});
});

test('voice does not overwrite a field set by hand', () => {
  const note = applyEdits(setField('acidity', 'medium'), speakCalls({ acidity: 'high' }));
  expect(note.grid.acidity).toBe('medium');
});

test('voice does not fill a field cleared by hand', () => {
  expect(applyEdits(setField('acidity', undefined), speakCalls({ acidity: 'high' })).grid).toEqual(
    {},
  );
});

test('unlocking a field restores the spoken call', () => {
  const note = applyEdits(
    speakCalls({ acidity: 'high' }),
    setField('acidity', 'low'),
    unlockField('acidity'),
  );
  expect(note.grid.acidity).toBe('high');
});

test('an unlocked field keeps its value while the transcript has no call for it', () => {
  const note = applyEdits(
    setField('acidity', 'low'),
    unlockField('acidity'),
    speakCalls({ body: 'full' }),
  );
  expect(note.grid).toEqual({ acidity: 'low', body: 'full' });
});

test('unlocked aromas join the ones chosen by hand with the spoken ones', () => {
  const note = applyEdits(
    setField('aromaNotes', ['cedar']),
    unlockField('aromaNotes'),
    speakCalls({ aromaNotes: ['plum'] }),
  );
  expect(note.grid.aromaNotes).toEqual(['cedar', 'plum']);
});

test('setting alcohol by hand drops the spoken figure', () => {
  const note = applyEdits(
    speakCalls({ alcohol: 'high', abvGuess: 15 }),
    setField('alcohol', 'low'),
  );
  expect(note.grid).toEqual({ alcohol: 'low' });
});

test('a value off the scale of the level is refused', () => {
  expect(() => editNote(createNote('L2'), setField('acidity', 'medium+'))).toThrow(
    'value "medium+" is not on the L2 scale of acidity',
  );
});
