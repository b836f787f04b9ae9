import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-post-tonight',
  imports: [PageHeader],
  template: '<app-page-header heading="Post tonight" />',
})
export default class PostTonightPage {}
