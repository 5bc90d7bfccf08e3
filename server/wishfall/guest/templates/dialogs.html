{% from "web/icons.html" import icon %}

{% macro dialog_header(name, title, is_success=false) -%}
<div class="dialog-header">
  {% if is_success %}<span class="success-mark">{{ icon("checkmark") }}</span>{% endif %}
  <h2 id="{{ name }}-title">{{ title }}</h2>
  <button type="button" class="text-button" data-action="close" aria-label="{{ translate('close') }}">{{ icon("close") }}</button>
</div>
{%- endmacro %}

<dialog id="reserve-dialog" class="dialog" aria-labelledby="reserve-title">
  <form id="reserve-form" class="stack">
    {{ dialog_header("reserve", translate("reserve.title")) }}
    <div class="gift-row"></div>
    <div class="field">
      <label for="guest-name">{{ translate("reserve.nameLabel") }}</label>
      <input id="guest-name" class="input" maxlength="{{ max_guest_name_length }}" autocomplete="given-name" enterkeyhint="done" aria-describedby="guest-name-hint">
      <p id="guest-name-hint" class="metadata">{{ translate("reserve.nameHint") }}</p>
    </div>
    <p class="notice notice-danger" role="alert" hidden></p>
    <button type="submit" class="button">{{ translate("reserve.submit") }}</button>
    <button type="button" id="choose-another" class="button" data-action="close" hidden>{{ translate("reserve.chooseAnother") }}</button>
  </form>
</dialog>

<dialog id="reserved-dialog" class="dialog" aria-labelledby="reserved-title">
  <div class="stack">
    {{ dialog_header("reserved", translate("reserved.title"), is_success=true) }}
    <div class="gift-row"></div>
    <p class="secondary">{{ translate("notPurchase") }}</p>
    <a id="reserved-buy" class="button" href="/" target="_blank" rel="noopener noreferrer nofollow">{{ translate("gift.buy") }}{{ icon("open") }}</a>
    <div class="field private-link">
      <label for="private-link">{{ translate("privateLink.label") }}</label>
      <p id="private-link-hint" class="metadata">{{ translate("privateLink.hint") }}</p>
      <p id="private-link-warning" class="field-error" hidden>{{ translate("privateLink.warning") }}</p>
      <div>
        <input id="private-link" class="input" readonly aria-describedby="private-link-hint">
        <button type="button" class="button button-small button-outline" data-action="copy-link">{{ icon("copy") }}<span id="copy-label" aria-live="polite"></span></button>
      </div>
    </div>
  </div>
</dialog>

<dialog id="report-dialog" class="dialog" aria-labelledby="report-title">
  <form id="report-form" class="stack">
    {{ dialog_header("report", translate("report.open")) }}
    <fieldset class="choices">
      <legend>{{ translate("report.reasonLabel") }}</legend>
      {% for reason in report_reasons %}
      <label class="choice"><input type="radio" name="reason" value="{{ reason }}" required>{{ translate("report.reason." ~ reason) }}</label>
      {% endfor %}
    </fieldset>
    <div class="field">
      <label for="report-text">{{ translate("report.textLabel") }}</label>
      <textarea id="report-text" name="text" class="input" rows="3" maxlength="{{ max_report_text_length }}" aria-describedby="report-hint"></textarea>
      <p id="report-hint" class="metadata">{{ translate("report.hint") }}</p>
    </div>
    <p class="notice notice-danger" role="alert" hidden></p>
    <button type="submit" class="button">{{ translate("report.submit") }}</button>
  </form>
</dialog>

<div class="toasts" role="status">
  <p id="toast" class="toast" hidden></p>
  <p id="offline-banner" class="toast" hidden>{{ icon("offline") }}<span><strong>{{ translate("offline.title") }}</strong> {{ translate("offline.text") }}</span></p>
</div>

<script type="application/json" id="messages">{{ script_messages | tojson }}</script>
