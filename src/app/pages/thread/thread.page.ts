import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-thread',
  imports: [PageHeader],
  template: '<app-page-header heading="Conversation" />',
})
export default class ThreadPage {}
