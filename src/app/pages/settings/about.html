<h2>About</h2>
<div class="card divided">
  @if (contactLink(); as link) {
    <a appMenuRow target="_blank" rel="noopener" [href]="link" [detail]="operator()?.contact"
      >Contact us</a
    >
  } @else if (operator()?.contact; as contact) {
    <p class="written" style="padding: var(--gutter)">Contact us: {{ contact }}</p>
  }
  @if (operator()?.termsUrl; as url) {
    <a appMenuRow target="_blank" rel="noopener" [href]="url">Terms</a>
  }
  @if (operator()?.privacyUrl; as url) {
    <a appMenuRow target="_blank" rel="noopener" [href]="url">Privacy</a>
  }
</div>
<p class="small muted">
  Place names come from
  <a href="https://www.geonames.org" target="_blank" rel="noopener">GeoNames</a>, under
  <a href="https://creativecommons.org/licenses/by/4.0/" target="_blank" rel="noopener">CC BY 4.0</a
  >. The sample neighbours’ faces, and the garlic and lemon beside their dishes, are from
  Microsoft’s
  <a href="https://github.com/microsoft/fluentui-emoji" target="_blank" rel="noopener"
    >Fluent Emoji</a
  >, under the MIT licence. Headings are set in Young Serif, under the SIL Open Font License, and
  the icons are Ionicons, under the MIT licence.
</p>
