export default {
  export: { progress: '{{percent}}% done', cancelled: 'Cancelled. No file was kept.' },
};
