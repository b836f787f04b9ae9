import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-reservations',
  imports: [PageHeader],
  template: '<app-page-header heading="Reservations" />',
})
export default class ReservationsPage {}
