import { Component } from '@angular/core';
import { PageHeader } from '../../components/page-header';

@Component({
  selector: 'app-reservation',
  imports: [PageHeader],
  template: '<app-page-header heading="Reservation" />',
})
export default class ReservationPage {}
