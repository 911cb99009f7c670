import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';

import { MANIFEST_KEY } from '@/store/persistence/manifest';
import { createFakeServices } from '@dev/services.fake';
import { pressButton, pressRadio, pressSwitch } from '@tests/support/interactions';
import { launchApp } from '@tests/support/renderApp';
import { openMoreScreen } from '@tests/support/screenOpeners';

import { openScreen } from './openScreen';
import { SCREENS } from './screenTable';

type Element = typeof screen.root;

/** `Pressable` gives its host view `onClick`; a `Switch` gives it `onChange`. */
const HANDLER_NAMES = ['onClick', 'onPress', 'onChange', 'onChangeText'];

function isHostElement(element: Element): boolean {
  return typeof element.type === 'string';
}

function hasAnyProp({ props }: Element, propNames: string[]): boolean {
  return propNames.some(propName => Boolean(props[propName]));
}

/** A screen reader treats an accessible view as one element, and skips the controls inside it. */
function hasAccessibleAncestor({ parent }: Element): boolean {
  if (!parent) return false;
  return (
    (isHostElement(parent) && parent.props.accessible === true) || hasAccessibleAncestor(parent)
  );
}

function findFault(control: Element): string | undefined {
  const isTextInput = hasAnyProp(control, ['onChangeText']);
  if (!isTextInput && !hasAnyProp(control, ['role', 'accessibilityRole'])) return 'no role';
  if (!hasAnyProp(control, ['aria-label', 'accessibilityLabel'])) return 'no label';
  return hasAccessibleAncestor(control) ? 'unreachable' : undefined;
}

function listFaultyControls(): { fault: string; props: unknown }[] {
  const controls = screen.UNSAFE_root.findAll(
    element =>
      isHostElement(element) &&
      hasAnyProp(element, HANDLER_NAMES) &&
      !isHiddenFromAccessibility(element)
  );
  if (controls.length === 0) throw new Error('the screen has no control');
  return controls.flatMap(control => {
    const fault = findFault(control);
    return fault ? [{ fault, props: control.props }] : [];
  });
}

function expectAccessibleScreen(title: string): void {
  expect(screen.getAllByRole('heading', { name: title })).not.toHaveLength(0);
  expect(listFaultyControls()).toEqual([]);
}

describe('listFaultyControls', () => {
  it.each([
    { fault: 'no role', element: <Pressable aria-label="Save" onPress={jest.fn()} /> },
    { fault: 'no label', element: <Pressable role="button" onPress={jest.fn()} /> },
    { fault: 'no label', element: <TextInput onChangeText={jest.fn()} /> },
    {
      fault: 'unreachable',
      element: (
        <View accessible>
          <Pressable role="button" aria-label="Save" onPress={jest.fn()} />
        </View>
      ),
    },
  ])('reports the fault "$fault"', ({ fault, element }) => {
    render(element);

    expect(listFaultyControls()).toMatchObject([{ fault }]);
  });
});

describe('every control has a role and a label', () => {
  it.each(SCREENS)('on $name', async ({ name, params, title }) => {
    await openScreen(name, params);

    expectAccessibleScreen(title);
  });

  it.each(['List', 'Calendar', 'Life'])('in the timeline’s %s view', async viewName => {
    await openScreen('Timeline');

    await pressRadio(viewName);

    expectAccessibleScreen('Timeline');
  });

  it('in a sheet', async () => {
    await openScreen('Timeline');

    await pressButton('Add an entry');

    expectAccessibleScreen('Add to your timeline');
  });

  it('on the paywall of a free user', async () => {
    await openMoreScreen('Trends');

    await pressButton('See Pro');

    expectAccessibleScreen('Perennial Pro');
  });

  it('on the welcome screen', async () => {
    await launchApp(createFakeServices());

    expectAccessibleScreen('Not medical advice');
  });

  it('on the lock screen', async () => {
    const app = await openScreen('Privacy');
    await pressSwitch('App lock');
    app.services.security.isOwnerPresent = false;

    await app.restartApp();

    expectAccessibleScreen('Perennial is locked');
  });

  it.each([
    { manifest: '{', title: 'If it keeps happening' },
    { manifest: '{"schemaVersion":99}', title: 'Update Perennial to open your records' },
  ])('on the recovery screen for the manifest $manifest', async ({ manifest, title }) => {
    const services = createFakeServices();
    services.storage.values.set(MANIFEST_KEY, manifest);

    await launchApp(services);

    expectAccessibleScreen(title);
  });
});
