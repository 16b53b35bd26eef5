@import '@hitohi/console/src/styles.css';
@source '../../../console/src/components';

html {
  scrollbar-gutter: auto;
}
