{% from "web/components.html" import empty_state %}
{% from "web/icons.html" import icon %}

{% macro notice(icon_name, key) -%}
{{ icon(icon_name) }}<span><strong>{{ translate(key ~ ".title") }}</strong> {{ translate(key ~ ".text") }}</span>
{%- endmacro %}

{% if page.is_preview %}
<p class="notice">{{ notice("eye", "preview") }}</p>
{% endif %}
{% if page.state == "paused" %}
<p class="notice">{{ notice("pause", "paused") }}</p>
{% endif %}

{% if page.gifts %}
<noscript><p class="notice">{{ icon("alert") }}{{ translate("noScript") }}</p></noscript>
<p id="storage-notice" class="notice notice-accent" hidden>{{ notice("alert", "storageBlocked") }}</p>
<p id="all-reserved-notice" class="notice notice-success"{% if page.available_count %} hidden{% endif %}>{{ notice("checkmark", "allReserved") }}</p>

{% set gift_count = page.gifts | length %}
<div class="gift-summary">
  <div>
    {% if page.is_preview %}
    <h2>{{ translate("giftCount", count=gift_count) }}</h2>
    {% else %}
    <h2 id="availability" aria-live="polite" data-template="{{ translate('availability', count=gift_count, available='{available}') }}">{{ translate("availability", count=gift_count, available=page.available_count) }}</h2>
    {% endif %}
    <p class="metadata">{{ translate("notPurchase") }}</p>
  </div>
  {% if gift_count > 8 and not page.is_preview %}
  <label class="choice gift-filter"><input type="checkbox" id="hide-reserved">{{ translate("hideReserved") }}</label>
  {% endif %}
</div>

<ul class="gifts">
  {% include "guest/gift_cards.html" %}
</ul>
{% else %}
{{ empty_state("gift", translate("noGifts.title"), translate("noGifts.text")) }}
{% endif %}
