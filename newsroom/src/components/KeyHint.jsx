import classes from './KeyHint.module.css';

/** The key that presses the enclosing control. Touch screens and narrow windows hide it. */
export default function KeyHint({ children }) {
  return (
    <kbd aria-hidden className={classes.keyHint}>
      {children}
    </kbd>
  );
}
