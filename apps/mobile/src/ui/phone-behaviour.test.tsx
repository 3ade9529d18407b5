import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { AccessibilityInfo, BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay, ScreenStackItem } from 'react-native-screens';
import { toast } from 'sonner-native';
import { SaveErrorBanner } from '../components/records/save-error-banner';
import { AppFrame } from '../features/shell/app-frame';
import { Banner } from './banner';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { ModalLayer } from './modal-layer';
import { Screen } from './screen';
import { SwitchRow } from './switch-row';
import { FieldError } from './text-field';
import { showBackgroundToast, showToast, ToastHost } from './toast';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.requireMock('react-native-reanimated').useReducedMotion = () => true;

const announceWithOptions = AccessibilityInfo.announceForAccessibilityWithOptions;

function renderScreen(props) {
  renderRouter({
    _layout: () => <Stack />,
    index: () => <Screen title="First" {...props} />,
    second: () => <Screen title="Second" />,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
afterEach(() => act(() => void toast.dismiss()));

test('the splash screen stays until a screen is laid out', () => {
  renderScreen();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  fireEvent(screen.getByText('First'), 'layout');
  expect(SplashScreen.hide).toHaveBeenCalled();
});

describe('a button', () => {
  test('tells the native view when it is enabled again', () => {
    render(<Button label="Next" isDisabled onPress={jest.fn()} />);
    screen.rerender(<Button label="Next" isDisabled={false} onPress={jest.fn()} />);
    expect(screen.getByRole('button').props.accessibilityState.disabled).toBe(false);
  });

  test('calls the handler of the latest render', () => {
    const onPress = jest.fn();
    render(<Button label="Next" onPress={jest.fn()} />);
    screen.rerender(<Button label="Next" onPress={onPress} />);
    fireEvent.press(screen.getByRole('button'));
    expect(onPress).toHaveBeenCalledTimes(1);
  });
});

describe('a screen reader', () => {
  test('gets the label of a switch', () => {
    render(<SwitchRow label="Reminders" value onChange={jest.fn()} />);
    expect(screen.getByLabelText('Reminders').props.accessibilityLabel).toBe('Reminders');
  });

  test.each([
    ['a field error', <FieldError message="Not saved" />],
    ['an error banner', <Banner tone="error" message="Not saved" />],
    ['an empty state', <EmptyState icon={() => null} title="Not saved" />],
  ])('reads out %s', (_name, element) => {
    render(element);
    expect(announceWithOptions.mock.calls).toEqual([['Not saved', { queue: true }]]);
  });

  test('reads out a toast', () => {
    showToast('Deleted');
    expect(announceWithOptions.mock.calls).toEqual([['Deleted', { queue: true }]]);
  });
});

describe('a background toast', () => {
  function Page({ hasSaveFailed }) {
    return (
      <>
        <ToastHost />
        {hasSaveFailed && <SaveErrorBanner onRetry={jest.fn()} />}
      </>
    );
  }

  test('is dismissed when a save fails', () => {
    render(<Page />, { wrapper: AppFrame });
    act(() => showBackgroundToast('Graded'));
    screen.rerender(<Page hasSaveFailed />);
    expect(screen.queryByText('Graded')).toBeNull();
  });

  test('is dropped while a save error shows', () => {
    render(<Page hasSaveFailed />, { wrapper: AppFrame });
    act(() => showBackgroundToast('Graded'));
    expect(screen.queryByText('Graded')).toBeNull();
  });

  test('shows once the save error has gone', () => {
    render(<Page hasSaveFailed />, { wrapper: AppFrame });
    screen.rerender(<Page />);
    act(() => showBackgroundToast('Graded'));
    expect(screen.getByText('Graded')).toBeOnTheScreen();
  });
});

if (Platform.OS === 'ios') {
  test('a step inside a route disables the back swipe', () => {
    renderScreen({ onBack: jest.fn() });
    expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled).toBe(false);
  });

  test('a toast does not trap VoiceOver', () => {
    render(<ToastHost />, { wrapper: AppFrame });
    act(() => showToast('Deleted'));
    const overlay = screen.UNSAFE_getByType(FullWindowOverlay);
    expect(overlay.props.unstable_accessibilityContainerViewIsModal).toBe(false);
  });

  test('a modal has no native transition for the next one to collide with', () => {
    render(<ModalLayer label="Sheet" />);
    expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
  });
}

if (Platform.OS === 'android') {
  const backListeners = new Set();
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.add(listener);
    return { remove: () => backListeners.delete(listener) };
  });
  const pressBackButton = () =>
    act(() => void [...backListeners].findLast((listener) => listener()));

  test("the back button does what the screen's own Back does", () => {
    const onBack = jest.fn();
    renderScreen({ onBack });
    pressBackButton();
    expect(onBack).toHaveBeenCalledTimes(1);
  });

  test('the back button ignores a screen that is covered by another', () => {
    const onBack = jest.fn();
    renderScreen({ onBack });
    act(() => router.push('/second'));
    pressBackButton();
    expect(onBack).not.toHaveBeenCalled();
    expect(screen.queryByText('Second')).toBeNull();
  });

  test("a toast shows inside a modal's window", () => {
    render(<ModalLayer label="Sheet" />);
    act(() => showToast('Not saved'));
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });
}
