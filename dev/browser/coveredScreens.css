/*
 * On a phone, a covered screen keeps its layout. In a browser, React Navigation gives it
 * `display: none`, so FlashList measures its rows as 0 px high and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
