import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-note-editor',
  imports: [PageHeader],
  template: '<app-page-header heading="Warm note" />',
})
export default class NoteEditorPage {}
