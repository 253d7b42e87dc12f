@font-face {
  font-family: 'PlusJakartaSans-Regular';
  src: url('../assets/fonts/PlusJakartaSans-Regular.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Medium';
  src: url('../assets/fonts/PlusJakartaSans-Medium.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-SemiBold';
  src: url('../assets/fonts/PlusJakartaSans-SemiBold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-Bold';
  src: url('../assets/fonts/PlusJakartaSans-Bold.ttf');
}

@font-face {
  font-family: 'PlusJakartaSans-ExtraBold';
  src: url('../assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
  font-display: block;
}

/* The theme's colours, for what the browser paints outside React Native. */
:root {
  color-scheme: light dark;
  --page: #f7efe8;
  --card: #ffffff;
  --text: #2b1810;
  --secondary-text: #6b5b52;
  --accent: #9a4718;
  --divider: #ede2d8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #17100c;
    --card: #251b15;
    --text: #f7efe8;
    --secondary-text: #c4b3a6;
    --accent: #f0a46e;
    --divider: #3a2d25;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  background: var(--page);
  color: var(--text);
  font-family: 'PlusJakartaSans-Regular', sans-serif;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/*
 * The stack navigator hides a covered screen with `display: none`. Its list would then measure each
 * row as 0 px high and render all of them.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* `body` outranks the class rules that React Native for Web generates, and includes dialogs. */
body :focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}

/* Text fields show focus with their own border. */
body :is(input:not([type='checkbox'], [type='radio']), textarea):focus-visible {
  outline: none;
}

.setup-notice {
  box-sizing: border-box;
  width: min(480px, 100% - 32px);
  margin: auto;
  padding: 32px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  background: var(--card);
}

.setup-notice h1 {
  margin: 16px 0 8px;
  font:
    20px 'PlusJakartaSans-ExtraBold',
    sans-serif;
}

.setup-notice p {
  margin: 0;
  color: var(--secondary-text);
  line-height: 24px;
}

.setup-notice code {
  color: var(--text);
  font-size: 14px;
  white-space: nowrap;
}
