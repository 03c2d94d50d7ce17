const form = document.getElementById('upload');
const fileInput = form.elements.file;

fileInput.addEventListener('change', () => {
  const [file] = fileInput.files;
  if (!file) return;
  if (file.size > Number(fileInput.dataset.maxBytes)) {
    document.getElementById('upload-error').textContent =
      `“${file.name}” is larger than 5 MB. Export a smaller copy and try again.`;
    form.reset();
    return;
  }
  document.getElementById('upload-prompt').textContent = `Uploading “${file.name}”…`;
  form.submit();
});
