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

{# Rendered once instead of once per gift. #}
{% set badge_icons = icon("lock") ~ icon("checkmark") %}
{% set link_icon, open_icon = icon("link"), icon("open") %}
{% set reserve_label, reserved_label = translate("gift.reserve"), translate("gift.reserved") %}
{% set buy_label, link_label = translate("gift.buy"), translate("privateLink.label") %}
{% set accepts_reservations = page.state == "published" and not page.is_preview %}
<ul class="gifts">
  {% for gift in page.gifts %}
  <li class="gift" data-gift-id="{{ gift.id }}" data-reservation="{{ 'other' if gift.is_reserved else 'none' }}">
    <div class="gift-text">
      <h3 id="title-{{ gift.id }}" class="gift-title" title="{{ gift.title }}">{{ gift.title }}</h3>
      <p class="gift-store metadata">{{ gift.store_name }}</p>
      <p class="gift-price">{{ gift.price_text }}{% if gift.is_out_of_stock %} <span class="metadata">{{ translate("gift.outOfStock") }}</span>{% endif %}</p>
    </div>
    <div class="gift-media">
      {% if gift.photo %}
      <img class="gift-photo{% if gift.is_photo_cropped %} cropped{% endif %}" src="{{ gift.photo.grid_url }}" alt=""{% if loop.index > 4 %} loading="lazy"{% endif %}>
      {% else %}
      <span class="gift-photo placeholder" aria-hidden="true">{{ gift.store_name[:1] }}</span>
      {% endif %}
      <span class="badge gift-badge">{{ badge_icons }}<span>{% if gift.is_reserved %}{{ reserved_label }}{% endif %}</span></span>
      <button type="button" class="gift-link" data-action="show-reservation" aria-label="{{ link_label }}" title="{{ link_label }}">{{ link_icon }}</button>
    </div>
    <button type="button" id="action-{{ gift.id }}" class="button button-small" data-action="reserve" aria-describedby="title-{{ gift.id }}"{% if gift.is_reserved or not accepts_reservations %} disabled{% endif %}>{{ reserve_label }}</button>
    <a id="buy-{{ gift.id }}" class="text-button" href="{{ gift.url }}" target="_blank" rel="noopener noreferrer nofollow" aria-describedby="title-{{ gift.id }}">{{ buy_label }}{{ open_icon }}</a>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ empty_state("gift", translate("noGifts.title"), translate("noGifts.text")) }}
{% endif %}
