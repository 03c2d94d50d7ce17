{% macro field_error(id, message) %}
  {% if message %}<p class="field-error" id="{{ id }}-error">{{ message }}</p>{% endif %}
{% endmacro %}

{# `key` is unique on the page. Other keyword arguments become attributes of the input. #}
{% macro field(label, name, value="", error=none, key=none) %}
  <div class="field">
    <label>
      <span>{{ label }}</span>
      <input name="{{ name }}" value="{{ value }}"{{ kwargs | xmlattr }}
        {% if error %} aria-invalid="true" aria-describedby="{{ key or name }}-error"{% endif %}>
    </label>
    {{ field_error(key or name, error) }}
  </div>
{% endmacro %}

{% macro object_row(object, index, errors) %}
  <li class="object" data-object>
    <span class="number" data-number></span>
    {{ field("Spanish", "label_es", object.label_es, errors.get(index ~ ".label_es"), "es-" ~ index,
      lang="es", autocomplete="off", autocapitalize="none") }}
    {{ field("English", "label_en", object.label_en, errors.get(index ~ ".label_en"), "en-" ~ index,
      autocomplete="off", autocapitalize="none") }}
    <input type="hidden" name="polygon" value="{{ object.polygon | tojson | forceescape }}">
    {{ field_error("polygon-" ~ index, errors.get(index ~ ".polygon")) }}
    <div class="object-actions">
      <button class="button quiet" type="button" data-action="redraw">Redraw outline</button>
      <button class="button quiet danger" type="button" data-action="remove">Remove</button>
    </div>
  </li>
{% endmacro %}

{% macro steps(current_index) %}
  <ol class="steps" aria-label="Steps">
    {% for name in ("Upload", "Outline and name", "Preview and publish") %}
    <li {% if loop.index0 == current_index %}aria-current="step"{% endif %}>{{ name }}</li>
    {% endfor %}
  </ol>
{% endmacro %}

{% macro photo_image(photo, alt) %}
  <img src="{{ admin_path }}/photos/{{ photo.id }}/image" alt="{{ alt }}" draggable="false"
    width="{{ photo.width }}" height="{{ photo.height }}">
{% endmacro %}
