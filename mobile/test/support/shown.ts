import { getDefaultNormalizer, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

// In the router's deep tree, Testing Library's queries take five times as long as these.

const normalize = getDefaultNormalizer();

/** Every text on the screen, leaving out those under a sheet or another screen. */
export function shownTexts() {
  return shownViews([screen.toJSON()].flat()).filter(isText).map(textOf);
}

/** The view with this label, or else this text. Where several match, the one drawn on top. */
export function shownControl(name) {
  const views = shownViews([screen.UNSAFE_root]);
  return (
    views.findLast((view) => labelOf(view) && matches(normalize(labelOf(view)), name)) ??
    views.findLast((view) => isText(view) && matches(textOf(view), name))
  );
}

export function matches(text, wanted) {
  return typeof wanted === 'string' ? text === normalize(wanted) : text.search(wanted) >= 0;
}

function shownViews(nodes, found = []) {
  for (const node of nodes ?? []) {
    const isView = typeof node?.type === 'string';
    if (isView && isHidden(node.props)) continue;
    if (isView) found.push(node);
    shownViews(node?.children, found);
  }
  return found;
}

function isHidden(props) {
  return (
    props['aria-hidden'] ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants' ||
    StyleSheet.flatten(props.style)?.display === 'none'
  );
}

function isText(view) {
  return view.type === 'Text';
}

function labelOf({ props }) {
  return props['aria-label'] ?? props.accessibilityLabel;
}

function textOf(view) {
  return normalize(lettersIn(view));
}

function lettersIn(node) {
  return typeof node === 'string' ? node : (node.children ?? []).map(lettersIn).join('');
}
