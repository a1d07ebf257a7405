import { useEffect, type RefObject } from "react";
import type { View } from "react-native";

/** Screens and dialogs. The last visible one in the document is on top. */
const SCOPE_SELECTOR = "main, [role=dialog]";
const HEADING_SELECTOR = "[role=heading]";
const DISABLED_SELECTOR = "[aria-disabled=true]";
const NON_TARGET_SELECTOR = `${DISABLED_SELECTOR}, [readonly], div:empty`;

/** For each scope, its last focused element followed by that element's fallbacks. */
const targetsByScope = new WeakMap<Element, Element[]>();
/** Undefined after a pointer press, which turns recovery off. */
let lastKey: string | undefined;

// These watch the focused element, which fires no reliable event when removed, hidden or disabled.
const sizeObserver = new ResizeObserver(scheduleRecovery);
const mutationObserver = new MutationObserver(scheduleRecovery);

function isVisible(element: Element): element is HTMLElement {
  return element.checkVisibility() && !element.closest("[aria-hidden=true]");
}

function isValidTarget(element: Element | null): element is HTMLElement {
  return element !== null && isVisible(element) && !element.matches(NON_TARGET_SELECTOR);
}

/** A screen holds the focus itself only until its content has loaded. */
function isFocusLost(): boolean {
  const element = document.activeElement;
  return !element || !isVisible(element) || element.matches(`body, main, ${DISABLED_SELECTOR}`);
}

/** Nearest first: the previous sibling, the parent, the parent's previous sibling, and so on. */
function listFallbacks(element: Element, scope: Element): Element[] {
  const { parentElement, previousElementSibling } = element;
  if (!parentElement || element === scope) return [];
  const siblings = previousElementSibling ? [previousElementSibling] : [];
  return [...siblings, parentElement, ...listFallbacks(parentElement, scope)];
}

function recoverFocus(): void {
  if (!isFocusLost()) return;
  const scope = [...document.querySelectorAll(SCOPE_SELECTOR)].findLast(isVisible);
  if (!scope) return;
  const recordedTargets = targetsByScope.get(scope) ?? [];
  // A loading button gets the focus back when it is enabled again.
  const lastElement = recordedTargets.at(0);
  if (lastElement?.isConnected && lastElement.ariaBusy === "true") return;

  const initialTargets = [
    scope.querySelector("[data-initial-focus]"),
    scope.querySelector(HEADING_SELECTOR),
  ];
  const target = [...recordedTargets, ...initialTargets].find(isValidTarget) ?? scope;
  // Makes a heading or a container focusable without adding a tab stop.
  if (target.tabIndex < 0) target.tabIndex = -1;
  target.focus({ preventScroll: true });
}

/** Deferred, so that a component's own focus effect runs first. */
function scheduleRecovery(): void {
  if (lastKey) setTimeout(recoverFocus);
}

function trackFocusedElement(): void {
  const element = document.activeElement;
  sizeObserver.disconnect();
  mutationObserver.disconnect();
  if (!lastKey || !element) return;

  const scope = element.closest(SCOPE_SELECTOR);
  const isScope = element === scope;
  sizeObserver.observe(element);
  mutationObserver.observe(element, {
    attributeFilter: ["aria-disabled"],
    childList: isScope,
    subtree: isScope,
  });

  if (!scope) return;
  // A heading has no fallbacks, so that the heading that replaces it is the next target.
  if (isScope || element.matches(HEADING_SELECTOR)) targetsByScope.delete(scope);
  else targetsByScope.set(scope, [element, ...listFallbacks(element, scope)]);
}

document.addEventListener("keydown", ({ key }) => (lastKey = key), { capture: true });
document.addEventListener("pointerdown", () => (lastKey = undefined), { capture: true });
document.addEventListener("focusin", trackFocusedElement);
// `Keyboard.dismiss()` and `inert` blur an element that keeps its size. Tab may leave the page.
document.addEventListener("focusout", () => lastKey !== "Tab" && scheduleRecovery());

/**
 * Keeps a keyboard user's focus off `<body>`. A new screen focuses its heading, a screen that is
 * shown again its last focused control, and a control that disappears its nearest neighbour.
 */
export function useFocusRecovery(screenRef: RefObject<View | null>): void {
  useEffect(() => {
    const observer = new ResizeObserver(scheduleRecovery);
    observer.observe(screenRef.current as unknown as HTMLElement);
    return () => observer.disconnect();
  }, [screenRef]);
}
