import { useForm } from '@tanstack/react-form';
import { fireEvent, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AccessibilityInfo, TextInput } from 'react-native';
import { z } from 'zod';

import { renderWithProviders } from '../../testing/renderScreen';
import FormTextField from './FormTextField';

const schema = z.object({ note: z.string().min(2, 'Too short.') });

function TestForm({ onRoomRender = () => {} }) {
  const form = useForm({ defaultValues: { note: '', room: '' }, validators: { onChange: schema } });
  return (
    <>
      <FormTextField form={form} name="note" label="Note" maxCount={5} />
      <Profiler id="room" onRender={onRoomRender}>
        <FormTextField form={form} name="room" label="Room" inlineLabel />
      </Profiler>
    </>
  );
}

function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText('Note'), text);
}

test('counts code points after trimming', () => {
  renderWithProviders(<TestForm />);
  typeNote(' 😀😀 ');
  expect(screen.getByText('2/5')).toBeOnTheScreen();
});

test('keeps text that exceeds the limit', () => {
  renderWithProviders(<TestForm />);
  typeNote('1234567');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('1234567');
});

test('shows and announces a validation error', () => {
  renderWithProviders(<TestForm />);
  typeNote('x');
  expect(screen.getByRole('alert')).toHaveTextContent('Too short.');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Too short.');
});

test('typing does not re-render another field', () => {
  const onRoomRender = jest.fn();
  renderWithProviders(<TestForm onRoomRender={onRoomRender} />);
  onRoomRender.mockClear();

  typeNote('abc');

  expect(onRoomRender).not.toHaveBeenCalled();
});

test('pressing an inline label focuses its input', () => {
  renderWithProviders(<TestForm />);
  fireEvent.press(screen.getByText('Room', { includeHiddenElements: true }));
  expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
